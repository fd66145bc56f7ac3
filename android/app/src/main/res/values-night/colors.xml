<resources>
    <color name="link">#C3E26B</color>
</resources>
