<resources>
    <color name="navy">#0B2942</color>
    <color name="accent">#0A62A3</color>
</resources>
