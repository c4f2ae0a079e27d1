<resources>
    <string name="app_name">Dawncard</string>
</resources>
