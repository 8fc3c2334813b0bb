<resources>
    <string name="app_name">FreelancerTracker</string>
</resources>
