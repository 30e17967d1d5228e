def load_demo_rewards() -> None:
    pass
