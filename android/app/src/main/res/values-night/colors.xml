<!-- Drawn by scripts/draw-icons.ts. -->
<resources>
    <color name="brand">#6C67FA</color>
    <color name="page">#14141D</color>
    <color name="primary">#8581FB</color>
</resources>
