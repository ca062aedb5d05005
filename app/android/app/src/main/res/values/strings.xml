<resources>
    <string name="app_name">HRHub</string>
</resources>
