def load_demo_wallet() -> None:
    pass
