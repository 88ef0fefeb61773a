<resources>
  <string name="app_name" translatable="false">Stampwell</string>
</resources>
