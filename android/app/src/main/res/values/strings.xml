<resources>
    <string name="app_name">Approvals</string>
</resources>
