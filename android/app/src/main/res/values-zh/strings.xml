<resources>
    <string name="app_name">档口账</string>
</resources>
