<resources>
    <color name="accent">#F8B132</color>
    <color name="background">#111215</color>
</resources>
