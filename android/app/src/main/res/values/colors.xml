<resources>
    <color name="bootsplash_background">#1f3a89</color>
    <color name="brand">#1f3a89</color>
</resources>
