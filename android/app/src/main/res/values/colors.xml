<resources>
    <color name="primary">#F8B132</color>
    <color name="accent">#8A5A00</color>
    <color name="background">#F5F5F3</color>
</resources>
