from typing import Any

UVICORN_OPTIONS: dict[str, Any] = {
    # This implementation without compression needs a quarter of the memory per socket.
    "ws": "websockets-sansio",
    "ws_per_message_deflate": False,
    "ws_max_size": 4096,
    "timeout_graceful_shutdown": 10,
    "server_header": False,
    # Request logs belong to the reverse proxy. Other records use the root logger.
    "access_log": False,
    "log_config": None,
}
