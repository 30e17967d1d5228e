def load_demo_support() -> None:
    pass
