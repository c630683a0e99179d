<resources>
    <string name="app_name">Zebu Lab</string>
</resources>
