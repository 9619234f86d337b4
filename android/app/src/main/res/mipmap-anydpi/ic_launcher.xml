<!-- Drawn by scripts/draw-icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="76" android:viewportHeight="76">
    <group android:translateX="-16" android:translateY="-16">
        <path android:fillColor="#6C67FA" android:pathData="M18,54 A36,36 0 1 1 90,54 A36,36 0 1 1 18,54 Z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M41,32 H57 V42 A5,5 0 0 0 62,47 H72 V71 A5,5 0 0 1 67,76 H41 A5,5 0 0 1 36,71 V37 A5,5 0 0 1 41,32 Z M60,32.8 L71.2,44 H62 A2,2 0 0 1 60,42 Z M43.8,61.2 L49.8,67.2 A2.5,2.5 0 0 0 53.3,67.2 L64.3,56.2 A2.5,2.5 0 0 0 60.7,52.7 L51.5,61.9 L47.3,57.7 A2.5,2.5 0 0 0 43.8,61.2 Z" />
    </group>
</vector>
