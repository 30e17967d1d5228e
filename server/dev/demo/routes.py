def load_demo_routes() -> None:
    pass
