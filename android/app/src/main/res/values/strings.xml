<resources>
    <string name="app_name">Coilwatch</string>
</resources>
