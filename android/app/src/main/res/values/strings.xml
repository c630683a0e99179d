<resources>
    <string name="app_name">ZebuLab</string>
</resources>
