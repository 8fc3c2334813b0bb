# Compiles both apps, unsigned and with monitoring off. It passes actionlint, but has not yet been run.
name: Phones

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: phones-${{ github.ref }}
  cancel-in-progress: true

jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
        working-directory: android

  ios:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - run: >-
          xcodebuild -workspace FreelancerTracker.xcworkspace -scheme FreelancerTracker -configuration Release
          -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO build
        working-directory: ios
