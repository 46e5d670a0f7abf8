<resources>
    <string name="widget_small">Range</string>
    <string name="widget_small_description">Range and charge from the last snapshot</string>
    <string name="widget_medium">Range and cabin</string>
    <string name="widget_medium_description">Adds the cabin, doors and Sentry. Paid plans.</string>
    <string name="widget_large">Range, cabin and tires</string>
    <string name="widget_large_description">Adds all four tires. Paid plans.</string>
</resources>
