<resources>
    <color name="background">#0B1220</color>
    <color name="primary">#2DD4BF</color>
</resources>
