<resources>
    <string name="app_name">Atino</string>
</resources>
