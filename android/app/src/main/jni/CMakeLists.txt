cmake_minimum_required(VERSION 3.13)

# React Native loads the library with this name.
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_subdirectory(../../../../../native/opus roamcall_opus_build)
target_link_libraries(${CMAKE_PROJECT_NAME} roamcall_opus)
