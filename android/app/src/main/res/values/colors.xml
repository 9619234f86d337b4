<!-- Drawn by scripts/draw-icons.ts. -->
<resources>
    <color name="brand">#6C67FA</color>
    <color name="page">#F8F9FA</color>
    <color name="primary">#6C67FA</color>
</resources>
