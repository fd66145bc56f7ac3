<resources>
    <color name="brand">#123524</color>
    <color name="link">#2B6A35</color>
</resources>
