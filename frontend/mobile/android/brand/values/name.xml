<resources>
    <string name="app_name">EV Telemetry</string>
</resources>
