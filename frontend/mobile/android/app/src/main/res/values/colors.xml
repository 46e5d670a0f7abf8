<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#2C6E49</color>
</resources>
