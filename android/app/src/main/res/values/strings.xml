<resources>
    <string name="app_name">Hoursay</string>
</resources>
