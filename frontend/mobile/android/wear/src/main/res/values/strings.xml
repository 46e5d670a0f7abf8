<resources>
    <string name="waiting">Open EV Telemetry on your phone.</string>
</resources>
