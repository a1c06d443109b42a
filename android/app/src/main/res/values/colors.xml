<resources>
    <color name="background">#E9DFD1</color>
    <color name="accent">#944F26</color>
    <color name="launcher_background">#F4ECE0</color>
    <color name="launcher_foreground">#944F26</color>
</resources>
