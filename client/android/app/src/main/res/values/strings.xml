<resources>
    <string name="app_name">Routebook</string>
</resources>
