<resources>
    <string name="app_name">HR Hub</string>
</resources>
