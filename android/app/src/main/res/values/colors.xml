<resources>
  <color name="primary">#0B6B5B</color>
  <color name="background">#F4F6F4</color>
  <color name="surface">#FFFFFF</color>
  <color name="surfaceVariant">#E2E8E5</color>
  <color name="onSurface">#17201D</color>
  <color name="onSurfaceVariant">#55625D</color>
</resources>
