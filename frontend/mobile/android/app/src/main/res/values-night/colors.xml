<resources>
    <color name="background">#0E1310</color>
    <color name="primary">#80C89E</color>
</resources>
