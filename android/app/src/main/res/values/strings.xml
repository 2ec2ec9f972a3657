<resources>
    <string name="app_name">Roamcall</string>
</resources>
