<resources>
    <string name="app_name">Linkside</string>
</resources>
