<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:scaleX="0.95"
        android:scaleY="0.95">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M21 33C19 38 19 44 20 50C28 50 35 48 40 45C42 50 45 54 50 58C55 54 58 50 60 45C65 48 72 50 80 50C81 44 81 38 79 33L83 30C92 38 96 49 94 61C91 81 73 94 50 94C27 94 9 81 6 61C4 49 8 38 17 30Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M50 21C42 13 31 13 22 18C27 23 32 26 38 27C31 31 27 37 26 44C34 43 40 40 44 35C44 41 46 46 50 50C54 46 56 41 56 35C60 40 66 43 74 44C73 37 69 31 62 27C68 26 73 23 78 18C69 13 58 13 50 21Z" />
        <path
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6"
            android:pathData="M50 25C49 18 51 12 57 8" />
    </group>
</vector>
