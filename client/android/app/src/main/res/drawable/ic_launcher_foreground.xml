<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M35.5,41.5a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0ZM38.8,41.5a2.2,2.2 0 1,0 4.4,0a2.2,2.2 0 1,0 -4.4,0Z" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M35.5,66.5a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0ZM38.8,66.5a2.2,2.2 0 1,0 4.4,0a2.2,2.2 0 1,0 -4.4,0Z" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M59.5,66.5a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0ZM62.8,66.5a2.2,2.2 0 1,0 4.4,0a2.2,2.2 0 1,0 -4.4,0Z" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M39.4,51.7a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0ZM39.4,56.3a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0ZM49.1,66.5a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0ZM53.7,66.5a1.6,1.6 0 1,0 3.2,0a1.6,1.6 0 1,0 -3.2,0Z" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M65,58.5C65,58.5 56,49.6 56,43a9,9 0 0,1 18,0C74,49.6 65,58.5 65,58.5ZM61.6,43a3.4,3.4 0 1,0 6.8,0a3.4,3.4 0 1,0 -6.8,0Z" />
</vector>
