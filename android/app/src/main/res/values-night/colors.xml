<!-- Written by `npm run icons`. -->
<resources>
  <color name="brand">#5ea6ec</color>
  <color name="page">#121212</color>
</resources>
