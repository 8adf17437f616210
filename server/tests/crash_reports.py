"""Crash reports for tests."""


def build_frame(**overrides):
    return {
        "functionName": "renderRow",
        "fileName": "index.bundle",
        "line": 1,
        "column": 20,
    } | overrides


def build_crash_report(**overrides):
    return {
        "errorType": "TypeError",
        "frames": [build_frame()],
        "screen": "Calculator",
        "appVersion": "1.0.0",
        "ratePackVersion": "2027.01.01.01",
        "platform": "android",
    } | overrides
