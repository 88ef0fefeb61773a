<!-- Written by `npm run icons`. -->
<resources>
  <color name="brand">#176ec4</color>
  <color name="page">#f8f9fa</color>
  <color name="icon_background">#176ec4</color>
</resources>
