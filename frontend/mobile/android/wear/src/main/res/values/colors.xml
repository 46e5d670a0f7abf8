<resources>
    <color name="primary">#80C89E</color>
    <color name="onSurface">#E6ECE8</color>
    <color name="onSurfaceVariant">#A0AFA6</color>
    <color name="warning">#EBC46A</color>
</resources>
