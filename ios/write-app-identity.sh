#!/bin/sh
# Xcode build phase: copies the display name and version into the built Info.plist.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
display_name=$(plutil -extract displayName raw -o - "$SRCROOT/../app.json")
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleDisplayName -string "$display_name" "$info_plist"
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
