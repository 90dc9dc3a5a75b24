from fastapi.telemetry import TelemetryConfig

# FastAPI's telemetry records query strings, which hold search terms and invitation tokens.
DISABLED_TELEMETRY = TelemetryConfig(tracing=False, metrics=False, logs=False, auto_configure=False)
