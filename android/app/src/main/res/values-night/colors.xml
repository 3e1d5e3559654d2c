<resources>
    <color name="accent">#A5B4FC</color>
    <color name="page">#0C111D</color>
</resources>
