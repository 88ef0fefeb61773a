<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group android:scaleX="1" android:scaleY="1" android:translateX="84" android:translateY="84">
    <group android:pivotX="60" android:pivotY="60" android:rotation="0">
      <path android:fillColor="#176ec4" android:fillType="evenOdd" android:pathData="M27,0h66a27,27 0 0 1 27,27v66a27,27 0 0 1 -27,27h-66a27,27 0 0 1 -27,-27v-66a27,27 0 0 1 27,-27z" />
    </group>
    <group android:pivotX="60" android:pivotY="60" android:rotation="7">
      <path android:fillColor="#5ea6ec" android:fillType="evenOdd" android:pathData="M28,29.5h64a11,11 0 0 1 11,11v39a11,11 0 0 1 -11,11h-64a11,11 0 0 1 -11,-11v-39a11,11 0 0 1 11,-11z" />
    </group>
    <group android:pivotX="60" android:pivotY="60" android:rotation="-8">
      <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M28,29.5h64a11,11 0 0 1 11,11v39a11,11 0 0 1 -11,11h-64a11,11 0 0 1 -11,-11v-39a11,11 0 0 1 11,-11z" />
    </group>
    <group android:pivotX="60" android:pivotY="60" android:rotation="-8">
      <path android:fillColor="#176ec4" android:fillType="evenOdd" android:pathData="M25,47.5a10,10 0 1 0 20,0a10,10 0 1 0 -20,0zM35,47.5m-5.5,1.4a1.5,1.5 0 0 1 2.1,-2.1l2.1,2.1l4.8,-5.2a1.5,1.5 0 0 1 2.2,2l-5.8,6.3a1.5,1.5 0 0 1 -2.2,0.1zM50,47.5a10,10 0 1 0 20,0a10,10 0 1 0 -20,0zM60,47.5m-5.5,1.4a1.5,1.5 0 0 1 2.1,-2.1l2.1,2.1l4.8,-5.2a1.5,1.5 0 0 1 2.2,2l-5.8,6.3a1.5,1.5 0 0 1 -2.2,0.1zM75,47.5a10,10 0 1 0 20,0a10,10 0 1 0 -20,0zM85,47.5m-5.5,1.4a1.5,1.5 0 0 1 2.1,-2.1l2.1,2.1l4.8,-5.2a1.5,1.5 0 0 1 2.2,2l-5.8,6.3a1.5,1.5 0 0 1 -2.2,0.1zM25,72.5a10,10 0 1 0 20,0a10,10 0 1 0 -20,0zM35,72.5m-5.5,1.4a1.5,1.5 0 0 1 2.1,-2.1l2.1,2.1l4.8,-5.2a1.5,1.5 0 0 1 2.2,2l-5.8,6.3a1.5,1.5 0 0 1 -2.2,0.1z" />
    </group>
    <group android:pivotX="60" android:pivotY="60" android:rotation="-8">
      <path android:fillColor="#ff9800" android:fillType="evenOdd" android:pathData="M50,72.5a10,10 0 1 0 20,0a10,10 0 1 0 -20,0zM60,72.5m-5.5,1.4a1.5,1.5 0 0 1 2.1,-2.1l2.1,2.1l4.8,-5.2a1.5,1.5 0 0 1 2.2,2l-5.8,6.3a1.5,1.5 0 0 1 -2.2,0.1z" />
    </group>
    <group android:pivotX="60" android:pivotY="60" android:rotation="-8">
      <path android:fillColor="#5ea6ec" android:fillType="evenOdd" android:pathData="M75,72.5a10,10 0 1 0 20,0a10,10 0 1 0 -20,0zM77,72.5a8,8 0 1 0 16,0a8,8 0 1 0 -16,0z" />
    </group>
  </group>
</vector>
