#!/bin/bash
# An Xcode build phase: builds the viewer page and copies it into the app bundle.
# It precedes the JavaScript bundle, which imports a script that buildAssets.mts generates.
set -euo pipefail

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/buildAssets.mts

viewer_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/viewer"
rm -rf "$viewer_directory"
cp -R build/assets/viewer "$viewer_directory"
