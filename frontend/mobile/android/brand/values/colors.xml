<resources>
    <color name="forest">#2C6E49</color>
</resources>
