<resources>
    <string name="app_name">Stallbook</string>
</resources>
