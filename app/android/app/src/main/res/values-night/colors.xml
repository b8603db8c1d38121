<resources>
    <color name="accent">#3ad04b</color>
    <color name="page">#000000</color>
</resources>
