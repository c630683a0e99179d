<resources>
    <color name="background">#F3F4F6</color>
    <color name="primary">#0F766E</color>
    <color name="ic_launcher_background">#0F766E</color>
    <color name="bootsplash_background">#0f766e</color>
</resources>
