<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="30"
        android:translateY="30">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M13 3c-5 10 -2 19 9 22l4 -6c-8 -2 -12 -7 -13 -16Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M51 3c5 10 2 19 -9 22l-4 -6c8 -2 12 -7 13 -16Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19 28C12 26 6 29 3 36c7 3 13 1 17 -3Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M45 28c7 -2 13 1 16 8 -7 3 -13 1 -17 -3Z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M26 18h12c4.5 0 7.5 3.5 7 8l-3.5 26c-0.7 5.2 -4.6 9 -10 9s-9.3 -3.8 -10 -9L19 26c-0.5 -4.5 2.5 -8 7 -8Zm6 9c-3.5 5 -5.5 8 -5.5 11a5.5 5.5 0 0 0 11 0c0 -3 -2 -6 -5.5 -11Z" />
    </group>
</vector>
