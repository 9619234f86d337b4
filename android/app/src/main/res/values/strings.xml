<resources>
    <string name="app_name">Companion</string>
</resources>
