<resources>
    <color name="accent">#6DBDF5</color>
</resources>
