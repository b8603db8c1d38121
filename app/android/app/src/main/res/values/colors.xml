<resources>
    <color name="primary">#08820e</color>
    <color name="accent">#06730b</color>
    <color name="page">#ffffff</color>
</resources>
