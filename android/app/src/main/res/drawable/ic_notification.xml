<!-- The pin of src/assets/appIcon.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,33 a16,16 0 0 1 16,16 c0,9.6 -9.3,20.2 -14.1,25.7 a2.5,2.5 0 0 1 -3.8,0 C47.3,69.2 38,58.6 38,49 a16,16 0 0 1 16,-16 Z M52,42.5 v13 a2,2 0 0 0 4,0 v-13 a2,2 0 0 0 -4,0 Z M45,46.5 v5 a2,2 0 0 0 4,0 v-5 a2,2 0 0 0 -4,0 Z M59,46.5 v5 a2,2 0 0 0 4,0 v-5 a2,2 0 0 0 -4,0 Z" />
    </group>
</vector>
